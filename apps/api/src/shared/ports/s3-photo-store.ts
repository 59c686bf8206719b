import { S3 } from '@aws-sdk/client-s3';
import type { BucketSettings } from '../../config/settings';
import type { PhotoStore } from './photo-store';

/** Retries included, a call gives up before the app does. */
const inTime = () => ({ abortSignal: AbortSignal.timeout(8000) });

export async function openBucket(settings: BucketSettings): Promise<PhotoStore> {
  const Bucket = settings.S3_BUCKET;
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    // What every S3-compatible store understands.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  await s3.listObjectsV2({ Bucket, MaxKeys: 1 }, inTime());

  return {
    async put(Key, jpeg) {
      await s3.putObject({ Bucket, Key, Body: jpeg, ContentType: 'image/jpeg' }, inTime());
    },
    async get(Key) {
      const { Body } = await s3.getObject({ Bucket, Key }, inTime());
      if (!Body) throw new Error('The store sent no photo');
      return Buffer.from(await Body.transformToByteArray());
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key }, inTime());
    },
  };
}

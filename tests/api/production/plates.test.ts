import { platePicture } from '../../../dev/demo/plate-pictures';
import { dataOf } from '../../support/client';
import { installationForEachTest } from './installed';

const installed = installationForEachTest();

test('the built server reads a plate, and then stops cleanly', async () => {
  const server = await installed.start();
  const { supervisor, site } = await installed.standOn(server);
  const photo = await platePicture('AB12 CDE');
  const { readings } = await dataOf(
    supervisor.post(`/sites/${site.id}/plate-readings`).attach('photo', photo, 'car.jpg'),
  );
  expect(readings[0].plate).toBe('AB12CDE');
  expect(await server.stop()).toEqual([0, null]);
});

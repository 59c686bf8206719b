import BlobUtil from 'react-native-blob-util';

/**
 * Marks the documents folder, which holds every durable folder, as no part of an iCloud or computer backup. The system
 * still never purges it. expo-file-system cannot set the mark, and AsyncStorage sets its own.
 */
export const keepOutOfBackups = () => BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);

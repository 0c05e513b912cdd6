import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** State of this installation. It has its own database, so clearing user data never removes it. */
export const installationStorage = createAsyncStorage('intray-installation');

export const createAuthPersistence = () => getReactNativePersistence(installationStorage);

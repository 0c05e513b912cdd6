/** Import this module first, to use the shared project in which the emulated functions run. */
import { EMULATOR_PROJECT_ID } from '../../../dev/emulatorProject';

process.env.GCLOUD_PROJECT = EMULATOR_PROJECT_ID;

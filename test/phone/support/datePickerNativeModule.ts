import { NativeModules } from 'react-native';

/** A stub of Android's date dialog. Import it before the date picker library. */
export const dialogModule = { open: jest.fn(), dismiss: jest.fn() };

// The library resolves all four modules on import.
Object.assign(NativeModules, {
  RNCDatePicker: dialogModule,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

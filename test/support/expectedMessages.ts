// Not imported from src/, so that a change of wording there fails the tests.

export const SAVE_ERROR_MESSAGE = 'Could not save — storage full?';
export const CAMERA_DENIED_MESSAGE =
  'Camera access is off — choose from gallery or enable it in system settings';

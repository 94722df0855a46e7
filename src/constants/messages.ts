export const SAVE_ERROR_MESSAGE = 'Could not save — storage full?';

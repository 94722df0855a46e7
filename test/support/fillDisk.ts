/** Makes every database write fail, and silences the warning that the app logs for it. */
export function fillDisk(database) {
  jest.spyOn(console, 'warn').mockImplementation();
  database.isDiskFull = true;
}

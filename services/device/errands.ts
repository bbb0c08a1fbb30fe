let errands = 0;

/** Android reports the app as gone while a system screen is up; that must not lock it. */
export async function onErrand<T>(systemScreen: () => Promise<T>): Promise<T> {
  errands++;
  try {
    return await systemScreen();
  } finally {
    errands--;
  }
}

export const isOnErrand = (): boolean => errands > 0;

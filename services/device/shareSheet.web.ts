// Closing the sheet rejects, and is no fault.
const share = (text: string) => navigator.share({ text }).catch(() => {});

export const shareMessage = "share" in navigator ? share : null;

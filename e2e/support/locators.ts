// Screens stay mounted under the one on top, so each locator takes only what shows.
const VISIBLE = { visible: true };

export const button = (page, name) =>
  page.getByRole("button", { name, exact: true }).filter(VISIBLE);

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter(VISIBLE);

export const shown = (page, text) => page.getByText(text).filter(VISIBLE);

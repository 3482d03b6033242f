/** Only a browser needs a dialog to have a name. */
export const nameDialog: (label: string) => void = () => {};

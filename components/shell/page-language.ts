/** Only a web page has to declare its language. */
export const declareLanguage: (language: string) => void = () => {};

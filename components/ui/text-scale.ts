/** What font sizes must be multiplied by. Phones apply the user's text size by themselves. */
export const OWN_TEXT_SCALE: number = 1;

export const DISCLAIMER =
  'Amble is a self-help tool. It is not a medical device and not a replacement for professional care.';

export const SAVE_ERROR_MESSAGE = "Couldn't save, try again";

export const NO_BREAK_SPACE = '\u00a0';

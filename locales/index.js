import en from "./en";

/** Each folder by its language code. What one leaves out is shown in English. */
export default { en };

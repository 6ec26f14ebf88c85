export const isHttpUrl = (value) => /^https?:\/\/\S+$/i.test(value) && URL.canParse(value);

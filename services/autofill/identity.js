// Shops turn away HTTP libraries' own names, and their desktop pages hold the most details.
export const IDENTITY = {
  "User-Agent":
    "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15",
};

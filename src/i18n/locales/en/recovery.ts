export const recovery = {
  crash: {
    title: "PackVoice stopped",
    text: "Your history and settings are kept.",
    restart: "Restart",
  },
  notFound: {
    title: "Page not found",
    text: "This link leads to no page in PackVoice.",
    scan: "Scan a code",
  },
  settings: {
    title: "Settings could not be read",
    text: "If you continue, allergen alerts and history are off until you switch them on in Settings.",
    continue: "Continue",
  },
};

export const onboarding = {
  step: "Step {{stepNumber}} of {{stepCount}}",
  next: "Next",
  skip: "Skip",
  label: {
    title: "Find packs by their code",
    text: "An accessible code is a QR code in a frame of dots and dashes. PackVoice finds that frame from about two metres away. Product QR codes without it work up close.",
  },
  sweep: {
    title: "Sweep slowly",
    text: "Hold the phone upright, with its back towards the shelf. Move it slowly from side to side. When it finds a code, you hear the kind of product and how far away it is.",
  },
  cues: {
    title: "Follow the ticks",
    text: "Ticks get faster as you get closer, and higher as the code nears the centre. In headphones they come from the code’s side. A steady tone means that it is right in front of you.",
  },
  details: {
    title: "Hear the whole label",
    text: "When you hear the product’s name, choose Open for its ingredients, allergens and directions. To be told about an allergen straight away, choose it in Settings.",
  },
  history: {
    title: "Find it again in History",
    text: "Each product that you open is saved in History, on this phone only. You can read it again at home, even without internet.",
  },
  permission: {
    title: "Allow the camera",
    text: "PackVoice needs the camera to find codes on packs. Pictures stay on your phone and are never saved or sent.",
    request: "Continue",
  },
};

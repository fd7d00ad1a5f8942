import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  step: "Passo {{stepNumber}} di {{stepCount}}",
  next: "Avanti",
  skip: "Salta",
  label: {
    title: "Trova i prodotti dal codice",
    text: "Un codice accessibile è un codice QR in una cornice di punti e linee. PackVoice trova la cornice da circa due metri. Senza cornice, il codice QR di un prodotto si legge da vicino.",
  },
  sweep: {
    title: "Muovilo lentamente",
    text: "Tieni il telefono in verticale, con il retro verso lo scaffale. Muovilo lentamente da un lato all’altro. Quando trova un codice, senti il tipo di prodotto e la distanza.",
  },
  cues: {
    title: "Segui i bip",
    text: "I bip accelerano quando ti avvicini e diventano più acuti quando il codice si avvicina al centro. In cuffia arrivano dal lato del codice. Un suono continuo indica che è proprio davanti a te.",
  },
  details: {
    title: "Ascolta tutta l’etichetta",
    text: "Quando senti il nome del prodotto, scegli Apri per ingredienti, allergeni e istruzioni. Per ricevere subito un avviso su un allergene, sceglilo nelle impostazioni.",
  },
  history: {
    title: "Ritrovalo nella cronologia",
    text: "Ogni prodotto che apri viene salvato nella cronologia, solo su questo telefono. Puoi rileggerlo a casa, anche senza Internet.",
  },
  permission: {
    title: "Autorizza la fotocamera",
    text: "PackVoice ha bisogno della fotocamera per trovare i codici sulle confezioni. Le immagini restano sul telefono e non vengono mai salvate né inviate.",
    request: "Continua",
  },
};

import type { practice as english } from "../en/practice";

export const practice: typeof english = {
  title: "Oefenen",
  step: "Stap {{number}} van {{total}}",
  play: "Opnieuw afspelen",
  stop: "Stoppen",
  next: "Volgende",
  previous: "Vorige",
  done: "Gereed",
  soundOff: "De geluidssignalen staan uit, dus je voelt de tikken als trillingen.",
  allOff:
    "Geluidssignalen en trillen staan uit. Zet er een aan in Instellingen om dit te proberen.",
  hapticsOff: "Trillen staat uit. Zet het aan in Instellingen om dit te voelen.",
  lessons: {
    side: {
      title: "Links en rechts",
      text: "De tikken komen van de kant waar de code is. Met een koptelefoon hoor je dat het best. Hier is de code eerst links, dan rechts.",
    },
    aim: {
      title: "Hoger is beter gericht",
      text: "De toon stijgt als de code het midden nadert. Draai de telefoon tot de tikken het hoogst zijn.",
    },
    distance: {
      title: "Sneller is dichterbij",
      text: "De tikken gaan sneller als je de verpakking nadert.",
    },
    tone: {
      title: "De aanhoudende toon",
      text: "De tikken worden een aanhoudende toon als de verpakking recht voor je en binnen handbereik is.",
    },
    ready: {
      title: "Product klaar",
      text: "Drie snelle trillingen betekenen dat het product is gelezen. Daarna hoor je de naam en kun je de details openen.",
    },
    allergen: {
      title: "Allergenenwaarschuwing",
      text: "Vijf sterke trillingen betekenen dat het product een allergeen bevat, of kan bevatten, dat je in Instellingen hebt gekozen.",
    },
  },
};

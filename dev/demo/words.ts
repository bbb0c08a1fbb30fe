const en = {
  vitamin: "Vitamin D",
  painkiller: "Ibuprofen",
  feverMedicine: "Paracetamol",
  milestones: ["First smile", "Holds head up", "First laugh", "Rolls over"],
  vaccines: ["6-in-1, first dose", "6-in-1, second dose"],
  stations: ["Ring Road", "Supermarket", "Highway"],
  tireSets: ["Winter", "Summer"],
  iron: "Iron",
  feed: "Feed",
  foods: ["Carrot purée", "Banana", "Oat porridge", "Sweet potato", "Pear"],
  babyNotes: ["Big smiles afterwards", "A bit fussy", "Fell asleep in the pram"],
  shops: ["Corner Garage", "Main Street Tires"],
  run: "Run",
  ride: "Bike ride",
  yoga: "Yoga",
  exercises: ["Squat", "Bench press", "Deadlift"],
  headache: "Headache",
  goodDays: ["Long walk by the river", "Dinner with friends", "Finished the big project"],
};

export type DemoWords = typeof en;

const es: DemoWords = {
  vitamin: "Vitamina D",
  painkiller: "Ibuprofeno",
  feverMedicine: "Paracetamol",
  milestones: ["Primera sonrisa", "Sostiene la cabeza", "Primera risa", "Se da la vuelta"],
  vaccines: ["Hexavalente, primera dosis", "Hexavalente, segunda dosis"],
  stations: ["Ronda", "Supermercado", "Autovía"],
  tireSets: ["Invierno", "Verano"],
  iron: "Hierro",
  feed: "Toma",
  foods: ["Puré de zanahoria", "Plátano", "Papilla de avena", "Boniato", "Pera"],
  babyNotes: ["Muchas sonrisas después", "Algo inquieta", "Se durmió en el carrito"],
  shops: ["Taller de la Esquina", "Neumáticos Centro"],
  run: "Correr",
  ride: "Bicicleta",
  yoga: "Yoga",
  exercises: ["Sentadilla", "Press de banca", "Peso muerto"],
  headache: "Dolor de cabeza",
  goodDays: ["Paseo largo junto al río", "Cena con amigos", "Terminé el gran proyecto"],
};

const de: DemoWords = {
  vitamin: "Vitamin D",
  painkiller: "Ibuprofen",
  feverMedicine: "Paracetamol",
  milestones: ["Erstes Lächeln", "Hält den Kopf", "Erstes Lachen", "Dreht sich"],
  vaccines: ["Sechsfach, erste Dosis", "Sechsfach, zweite Dosis"],
  stations: ["Ringstraße", "Supermarkt", "Autobahn"],
  tireSets: ["Winter", "Sommer"],
  iron: "Eisen",
  feed: "Mahlzeit",
  foods: ["Karottenbrei", "Banane", "Haferbrei", "Süßkartoffel", "Birne"],
  babyNotes: ["Danach viel gelächelt", "Etwas quengelig", "Im Kinderwagen eingeschlafen"],
  shops: ["Werkstatt am Eck", "Reifen am Markt"],
  run: "Laufen",
  ride: "Radfahren",
  yoga: "Yoga",
  exercises: ["Kniebeuge", "Bankdrücken", "Kreuzheben"],
  headache: "Kopfschmerzen",
  goodDays: ["Langer Spaziergang am Fluss", "Essen mit Freunden", "Großes Projekt fertig"],
};

const WORDS: Record<string, DemoWords> = { en, es, de };

/** What the made-up user typed. These are data, like a real user's words, and not app strings. */
export const demoWords = (language: string): DemoWords => WORDS[language] ?? en;

import { bySpelling, foldedWords } from '../cells/text';

/**
 * Hevy exports exercise names in the app's language. These are the gym's words in Spanish,
 * Portuguese, French, Italian and German, without accents or the small words between them.
 */
const ENGLISH = bySpelling({
  barbell: 'barra, barre, bilanciere, langhantel',
  dumbbell:
    'mancuerna, mancuernas, halter, halteres, haltere, manubrio, manubri, kurzhantel, kurzhanteln',
  machine: 'maquina, macchina, macchinario, maschine',
  smith: 'multipower, multipresse',
  cable: 'polea, cabo, polia, poulie, cavo, cavi, kabel, kabelzug',
  kettlebell: 'pesa rusa',
  rope: 'cuerda, corda, corde, seil',
  band: 'banda, elastico, elastique',
  ez: 'barra ez, barra z, barra w, barre ez, sz stange, sz',
  bodyweight: 'peso corporal, poids corps, corpo libero, korpergewicht',
  weighted: 'lastrada, lastradas, lastre, peso anadido, leste, lestees, zavorrate, gewichtet',
  assisted:
    'asistida, asistidas, asistido, assistida, assistido, assiste, assistee, assistees, assistite, unterstutzt',

  incline: 'inclinado, inclinada, inclinee, inclinata, schrag',
  decline: 'declinado, declinada, declinata, negativ',
  seated: 'sentado, sentada, assis, seduto, sitzend, sitzendes',
  standing: 'pie, pe, debout, piedi, stehend, stehendes',
  lying: 'acostado, tumbado, deitado, allonge, sdraiato, liegend, liegendes',
  close:
    'agarre cerrado, agarre estrecho, pegada fechada, prise serree, presa stretta, enger griff, eng',
  wide: 'agarre ancho, agarre amplio, pegada aberta, prise large, presa larga, weiter griff, breit',
  'single arm': 'un brazo, un bras, braccio singolo, einarmig, einarmiges',
  front: 'frontal, frontales, frontale, frontali, avant',
  romanian: 'rumano, romeno, roumain, rumeno, rumanisches',
  bulgarian: 'bulgara, bulgaro, bulgare, bulgarische',
  triceps: 'tricipiti, trizeps',
  biceps: 'bicipiti, bizeps',
  hammer: 'martillo, martelo, marteau, martello',
  preacher: 'predicador, scott, pupitre',
  concentration: 'concentrado, concentrada, concentre',

  'bench press':
    'press banca, supino, supino reto, developpe couche, panca piana, distensione panca, bankdrucken',
  'incline bench press': 'developpe incline, panca inclinata, schragbankdrucken',
  'chest press': 'press pecho, brustpresse',
  'chest fly': 'aperturas, crucifixo, ecarte, ecartes, croci, fliegende',
  'push up': 'flexiones, flexao, pompes, liegestutz, liegestutze',
  dip: 'fondo, fondos',
  squat: 'sentadilla, sentadillas, agachamento, kniebeuge, kniebeugen',
  'front squat': 'frontkniebeuge, frontkniebeugen',
  deadlift: 'peso muerto, levantamento terra, souleve terre, stacco terra, stacco, kreuzheben',
  'leg press': 'press piernas, prensa piernas, prensa, presse cuisses, beinpresse',
  'leg extension':
    'extension pierna, extension piernas, cadeira extensora, extension jambes, beinstrecken, beinstrecker',
  'leg curl': 'curl pierna, curl piernas, curl femoral, beinbeugen, beinbeuger',
  'lying leg curl': 'mesa flexora',
  'seated leg curl': 'cadeira flexora',
  lunge: 'zancada, zancadas, afundo, fente, fentes, affondi, ausfallschritt, ausfallschritte',
  'hip thrust': 'empuje cadera, empuje caderas, elevacao pelvica',
  'hip abduction':
    'abduccion cadera, abduccion caderas, cadeira abdutora, abduction hanche, huftabduktion',
  'hip adduction':
    'aduccion cadera, aduccion caderas, cadeira adutora, adduction hanche, huftadduktion',
  'calf raise':
    'elevacion gemelos, elevacion talones, elevacao panturrilha, extension mollets, wadenheben',
  'pull up':
    'dominada, dominadas, barra fixa, traction, tractions, trazione, trazioni, klimmzug, klimmzuge',
  'lat pulldown': 'jalon pecho, puxada alta, tirage poitrine, tirage vertical, latzug',
  row: 'remo, remada, rematore, rudern',
  'barbell row': 'rowing barre',
  'dumbbell row': 'rowing haltere',
  'bent over row': 'remo inclinado, remada curvada, remadas dobradas, vorgebeugtes rudern',
  'upright row': 'remo menton, remo pie, remada alta, tirage menton, aufrechtes rudern',
  shrug: 'encogimiento hombros, encolhimento, scrollate, schulterheben',
  'overhead press':
    'press militar, press hombros, press hombro, desenvolvimento, developpe militaire, presse epaules, lento avanti, schulterdrucken, schulterpresse',
  'lateral raise':
    'elevacion lateral, elevacion laterales, elevaciones laterales, elevacao lateral, elevation laterale, elevations laterales, alzate laterali, seitheben',
  'front raise':
    'elevacion frontal, elevacao frontal, elevation frontale, alzate frontali, frontheben',
  'reverse fly': 'vuelos posteriores, crucifixo inverso, crucifixo invertido, oiseau',
  'face pull': 'tiron cara, tirage visage',
  curl: 'curl biceps, curl bicep, curl bicipiti, rosca direta, rosca, bizepscurl, bizepscurls',
  'hammer curl': 'hammercurl, hammercurls',
  extension: 'extensao, estensione',
  'triceps pushdown': 'trizepsdrucken',
  'skull crusher': 'rompecraneos, triceps testa',
});

const SMALL_WORD = /^(a|al|am|au|avec|com|con|da|de|del|des|du|em|en|in|la|mit|na|no|su)$/;
const ANY_PHRASE = new RegExp(
  `\\b(${[...ENGLISH.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`,
  'g',
);

/** The name with each phrase that we know put into English, if it has any. Other words stay. */
export function inEnglish(name: string): string | undefined {
  const plain = foldedWords(name)
    .filter((word) => !SMALL_WORD.test(word))
    .join(' ');
  const english = plain.replace(ANY_PHRASE, (phrase) => ENGLISH.get(phrase) ?? phrase);
  return english === plain ? undefined : english;
}

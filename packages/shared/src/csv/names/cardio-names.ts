import type { CardioType } from '../../contracts';
import { bySpelling, foldedWords } from '../cells/text';

const ACTIVITIES = bySpelling<CardioType>({
  walk: 'walk, walking, hike, hiking, rucking, caminar, caminata, senderismo, marche, randonnee, gehen, wandern, caminhada, camminata',
  run: 'run, running, jog, jogging, sprint, sprints, treadmill, correr, carrera, cinta, caminadora, course, tapis, laufen, laufband, corrida, esteira, corsa',
  bike: 'bike, biking, cycling, cycle, ride, spin, spinning, peloton, ciclismo, bicicleta, velo, cyclisme, radfahren, fahrrad, cyclette',
  row: 'rowing, rower, row, remo, rudergerat, rameur, vogatore',
  other:
    'cardio, aerobics, hiit, elliptical, crosstrainer, cross, swim, swimming, stair, stairs, stairmaster, stepper, ski, skierg, skiing, skating, snowboarding, boxing, skipping, eliptica, eliptico, elliptique, natacion, natation, natacao, schwimmen, nuoto',
});

/** Words that leave an activity what it is. "Lunge" after "walking" is not one. */
const SETTING =
  /^(\d+k?m?|indoor|outdoor|outside|machine|maquina|trainer|stationary|recumbent|exercise|air|assault|echo|road|trail|mountain|incline|easy|long|tempo|intervals?|zone|erg|climber|master|floors|steps|de|a|en|pied|roulant|estatica|ergometrica)$/;

export interface CardioName {
  type: CardioType;
  /** Whether the name says nothing else, so that it cannot be a lift. */
  isCertain: boolean;
}

export function readCardioName(name: string): CardioName {
  const words = foldedWords(name.replace(/jump(ing)? rope/i, 'skipping'));
  const types = words.flatMap((word) => ACTIVITIES.get(word) ?? []);
  return {
    type: types.includes('walk') ? 'walk' : (types[0] ?? 'other'),
    isCertain:
      types.length > 0 && words.every((word) => ACTIVITIES.has(word) || SETTING.test(word)),
  };
}

import { cmAbove, cmApart, cmRightOf, straighterElbow, tiltOf, type Figure } from '../body/figures';
import { sinDegrees } from '../body/geometry';
import { jointOf, type Part } from '../body/pose';
import { beyond, firstSeen, highest, lowest, typical, type Reader } from './reading';

export const elbowAngleAtTop: Reader = ({ finish }) => highest(finish, straighterElbow);
export const elbowAngleAtBottom: Reader = ({ bottom }) => highest(bottom, straighterElbow);
export const elbowAngleInPull: Reader = ({ wayUp }) => typical(wayUp, straighterElbow);

export const elbowHeightAtBottom: Reader = ({ bottom, top }) => {
  // A lowered plate covers the shoulder, which is then placed by where it was at the top.
  const shoulderOverHip = typical(top, (pose) => cmAbove(pose, 'shoulder', 'hip')).value;
  return firstSeen(
    typical(bottom, (pose) => cmAbove(pose, 'elbow', 'shoulder')),
    typical(bottom, (pose) => cmAbove(pose, 'elbow', 'hip') - shoulderOverHip),
  );
};

export const wristFromElbowAtBottom: Reader = ({ bottom }) =>
  typical(bottom, (pose) => Math.abs(cmRightOf(pose, 'wrist', 'elbow')));

/** With the wrist behind a plate, the upper arm shows it: at a sound finish that is upright too. */
export const armLeanAtTop: Reader = ({ finish }, { forward }) => {
  const leanTo = (part: Part) => lowest(finish, (pose) => forward * tiltOf(pose, 'shoulder', part));
  return beyond(firstSeen(leanTo('wrist'), leanTo('elbow')));
};

export const elbowShortOfTrunk: Reader = ({ top }, { forward }) =>
  beyond(
    typical(top, (pose) => {
      const degreesShort =
        forward * (tiltOf(pose, 'hip', 'shoulder') - tiltOf(pose, 'elbow', 'shoulder'));
      return sinDegrees(degreesShort) * cmApart(pose, 'shoulder', 'elbow');
    }),
  );

/** Against the start of the rep, which takes out a tilted phone. */
export const handHeightGap: Reader = ({ bottom, wayUp }) => {
  const gap: Figure = (pose) =>
    (jointOf(pose, 'left', 'wrist').y - jointOf(pose, 'right', 'wrist').y) / pose.pxPerCm;
  const atStart = typical(bottom, gap).value;
  return highest(wayUp, (pose) => Math.abs(gap(pose) - atStart));
};

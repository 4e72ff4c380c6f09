// The same figure in plain SVG. The phone's would hand touch props to the DOM, which React reports.
export { default as BodyFigure, type Slug } from 'react-muscle-highlighter';

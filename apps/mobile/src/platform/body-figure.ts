export { default as BodyFigure, type Slug } from 'react-native-body-highlighter';

export { WelcomePicture } from './Welcome-Picture';

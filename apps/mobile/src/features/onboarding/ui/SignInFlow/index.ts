export { SignInFlow } from './SignInFlow';

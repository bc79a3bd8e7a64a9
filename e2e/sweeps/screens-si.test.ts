import { checkEveryScreen } from './every-screen';

await checkEveryScreen('si');

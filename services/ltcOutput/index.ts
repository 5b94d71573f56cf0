export {createLtcOutputService, type LtcOutputService} from './ltcOutputService';

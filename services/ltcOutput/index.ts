export {createLtcOutputService, type LtcOutputService, type LtcStatus} from './ltcOutputService';

export {createLtcDecoder, type DecodedLtcFrame, type LtcSignalStatus} from './decoder';
export {createLtcEncoder, type LtcEncoder} from './encoder';
export {getLtcWireRate} from './wireRate';

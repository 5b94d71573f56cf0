export {
  createLtcDecoder,
  type DecodedLtcFrame,
  type LtcDecoder,
  type LtcSignalStatus,
} from './decoder';
export {createLtcEncoder, type LtcEncoder} from './encoder';
export {getLtcWireRate} from './wireRate';

export {createLtcEncoder, type LtcEncoder} from './encoder';
export {getLtcWireRate} from './wireRate';

import type english from '../en/map';
import type { RussianOf } from '../translation';

export default {} satisfies RussianOf<typeof english>;

import type english from '../en/search';
import type { RussianOf } from '../translation';

export default {} satisfies RussianOf<typeof english>;

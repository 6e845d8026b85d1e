import type english from '../en/listing';
import type { RussianOf } from '../translation';

export default {} satisfies RussianOf<typeof english>;

import type english from '../en/account';
import type { RussianOf } from '../translation';

export default {} satisfies RussianOf<typeof english>;

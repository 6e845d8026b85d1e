import type english from '../en/moderation';
import type { RussianOf } from '../translation';

export default {} satisfies RussianOf<typeof english>;

import type english from '../en/myListings';
import type { RussianOf } from '../translation';

export default {} satisfies RussianOf<typeof english>;

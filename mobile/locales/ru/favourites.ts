import type english from '../en/favourites';
import type { RussianOf } from '../translation';

export default {} satisfies RussianOf<typeof english>;

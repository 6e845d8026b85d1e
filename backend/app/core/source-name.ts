/** Names that differ only in case are one source's, or one site's. */
export const sourceKey = (name: string) => name.normalize().toLowerCase();

/** False only when the device knows that it has no network. */
export type UseOnline = () => boolean;

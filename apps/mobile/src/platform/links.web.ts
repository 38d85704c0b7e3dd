export const launchPath = async (): Promise<string | null> => location.pathname + location.search;

/** A link followed in a browser loads the page afresh. */
export const onLink = (): (() => void) => () => {};

export const openUrl = (url: string): void => void open(url, '_blank', 'noopener');

/** The style that keeps something level while the phone is held `turns` quarter turns from upright. */
export const levelled = (turns = 0) => ({ transform: [{ rotate: `${turns * 90}deg` }] });

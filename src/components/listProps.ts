/**
 * A `FlashList`'s `overrideProps`. By default it fills its first viewport two rows at a time, with
 * a layout pass for each batch. It draws only rows in the viewport, whatever the batch size.
 */
export const VIEWPORT_DRAW_BATCH = { initialDrawBatchSize: 16 };

import { useEffect, useRef } from "react";

import { useDraftState } from "../../contexts/WorkspaceContext.js";

/** Returns the form's `scrollRef`, and the functions that scroll it to a field. A new photo scrolls into view. */
export function useFormScrolling() {
  const scrollRef = useRef(null);
  const fieldOffsets = useRef(new Map());
  const photoCount = useDraftState((state) => state.draft?.media.length);
  const previousPhotoCount = useRef(photoCount);

  useEffect(() => {
    const hasNewPhoto = photoCount > previousPhotoCount.current;
    previousPhotoCount.current = photoCount;
    // The thumbnail is laid out by the next frame.
    if (hasNewPhoto)
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }, [photoCount]);

  return {
    scrollRef,
    setFieldOffset: (fieldName, offsetDp) =>
      fieldOffsets.current.set(fieldName, offsetDp),
    showField: (fieldName) =>
      scrollRef.current.scrollTo({ y: fieldOffsets.current.get(fieldName) }),
  };
}

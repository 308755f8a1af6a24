/** Returns `elements[index]`, for an index that the caller knows to be in range. */
export function getElementAt<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for ${elements.length} elements`);
  }
  return element;
}

/** Runs `action`, then frees the object's bitmap or decoder ahead of garbage collection. */
export async function withSharedObject<SharedObject extends { release: () => void }, Result>(
  sharedObject: SharedObject,
  action: (sharedObject: SharedObject) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await action(sharedObject);
  } finally {
    sharedObject.release();
  }
}

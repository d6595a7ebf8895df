import vm from 'node:vm';

/**
 * Returns a function that copies a value into an empty JavaScript context, as
 * react-native-worklets copies it to a worklet runtime. A worklet is rebuilt from its source text
 * and its captured variables. `hostObjects` stand for native objects, and are passed by reference.
 */
export function createRuntimeCopier(hostObjects = new Set()) {
  const context = vm.createContext();
  const realm = vm.runInContext('globalThis.global = globalThis', context);
  const copiedWorklets = new Map();

  function copyWorklet(worklet) {
    if (worklet.__workletHash === undefined) {
      throw new Error(`Captured function ${worklet.name} is not a worklet`);
    }
    const [undefinedName] =
      Object.entries(worklet.__closure).find(([, value]) => value === undefined) ?? [];
    if (undefinedName) {
      throw new Error(`${worklet.name} captures ${undefinedName} before its definition`);
    }
    const receiver = { __closure: copyValue(worklet.__closure) };
    receiver._recur = vm.runInContext(`(${worklet.__initData.code}\n)`, context).bind(receiver);
    copiedWorklets.set(worklet, receiver._recur);
    return receiver._recur;
  }

  function copyValue(value) {
    if (Object(value) !== value || hostObjects.has(value)) return value;
    if (typeof value === 'function') return copiedWorklets.get(value) ?? copyWorklet(value);
    if (Array.isArray(value)) return realm.Array.from(value, copyValue);
    if (Object.getPrototypeOf(value) !== Object.prototype) {
      throw new Error(`Cannot copy a captured value of type ${value.constructor?.name}`);
    }
    return realm.Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, copyValue(item)]),
    );
  }

  return copyValue;
}

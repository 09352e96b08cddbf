import ts from 'typescript';
import { locateNodes, runsOnUiThread } from './workletSyntax';

// The exports of these packages that a worklet may call are worklets themselves.
const WORKLET_SAFE_FILES =
  /node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler))\//;

function isCallableFromWorklet(declaration: ts.Declaration): boolean {
  const { fileName } = declaration.getSourceFile();
  if (fileName.includes('node_modules')) {
    return WORKLET_SAFE_FILES.test(fileName);
  }
  // A function type says nothing about the function that is passed for it.
  return (
    !('body' in declaration && declaration.body) || runsOnUiThread(declaration)
  );
}

/**
 * Returns the location of each call on the UI thread to a function that is not a
 * worklet. Such a call works in the preview and in Jest, and crashes on a phone.
 */
export function findNonWorkletCalls(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  return locateNodes(program, node => {
    if (!ts.isCallExpression(node) || !runsOnUiThread(node)) {
      return false;
    }
    const declaration = checker.getResolvedSignature(node)?.declaration;
    return declaration !== undefined && !isCallableFromWorklet(declaration);
  });
}

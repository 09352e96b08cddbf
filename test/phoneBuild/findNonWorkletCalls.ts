import ts from 'typescript';

// Babel turns the inline callbacks of these calls into worklets.
const WORKLET_CONSUMERS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|runOnUI|scheduleOnUI)$/;
const GESTURE_CALLBACKS =
  /\.on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

// The exports of these packages that a worklet may call are worklets themselves.
const WORKLET_SAFE_FILES =
  /node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler))\//;

function hasWorkletDirective(node: ts.Node): boolean {
  const body = ts.isFunctionLike(node) && 'body' in node ? node.body : node;
  const statements =
    body && 'statements' in body ? (body as ts.Block).statements : [];
  return /^'worklet';?$/.test(statements[0]?.getText() ?? '');
}

function isUiThreadCallback(node: ts.Node): boolean {
  if (!ts.isFunctionLike(node) || !ts.isCallExpression(node.parent)) {
    return false;
  }
  const callee = node.parent.expression.getText();
  let chain: ts.Node = node.parent;
  while (
    ts.isCallExpression(chain.parent) ||
    ts.isPropertyAccessExpression(chain.parent)
  ) {
    chain = chain.parent;
  }
  const isUiThreadGesture =
    callee.startsWith('Gesture.') &&
    GESTURE_CALLBACKS.test(callee) &&
    !chain.getText().includes('.runOnJS(true)');
  return isUiThreadGesture || WORKLET_CONSUMERS.test(callee);
}

function runsOnUiThread(node: ts.Node): boolean {
  return Boolean(
    ts.findAncestor(
      node,
      ancestor => hasWorkletDirective(ancestor) || isUiThreadCallback(ancestor),
    ),
  );
}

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
 * Returns `file:line callee` for each call on the UI thread to a function that is not a
 * worklet. Such a call works in the preview and in Jest, and crashes on a phone.
 */
export function findNonWorkletCalls(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  const calls: string[] = [];

  function visitNode(node: ts.Node) {
    if (ts.isCallExpression(node) && runsOnUiThread(node)) {
      const declaration = checker.getResolvedSignature(node)?.declaration;
      if (declaration && !isCallableFromWorklet(declaration)) {
        const file = node.getSourceFile();
        const { line } = file.getLineAndCharacterOfPosition(node.getStart());
        calls.push(`${file.fileName}:${line + 1} ${node.expression.getText()}`);
      }
    }
    ts.forEachChild(node, visitNode);
  }

  program
    .getRootFileNames()
    .forEach(fileName => visitNode(program.getSourceFile(fileName)!));
  return calls;
}

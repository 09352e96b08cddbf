import ts from 'typescript';
import { isWorklet, locateNodes } from './workletSyntax';

function isInside(node: ts.Node, container: ts.Node): boolean {
  return Boolean(ts.findAncestor(node, ancestor => ancestor === container));
}

function getScope(node: ts.Node): ts.Node | undefined {
  return ts.findAncestor(node.parent, ts.isFunctionLike);
}

/** Returns the declaration of the variable, function or import that `identifier` reads. */
function findVariable(checker: ts.TypeChecker, identifier: ts.Identifier) {
  const { Variable, Function, Alias } = ts.SymbolFlags;
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  // eslint-disable-next-line no-bitwise
  const isVariable = symbol && symbol.flags & (Variable | Function | Alias);
  return isVariable ? symbol.declarations?.[0] : undefined;
}

/**
 * A worklet copies outer values where it is defined, and unpacks them at the start of its body.
 * Returns the location of each value that it misses: one that is defined after the worklet, or
 * that a default parameter reads.
 */
export function findUncapturedValues(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  return locateNodes(program, node => {
    if (!ts.isIdentifier(node) || ts.findAncestor(node, ts.isTypeNode)) {
      return false;
    }
    const worklet = ts.findAncestor(node, isWorklet);
    const variable = worklet && findVariable(checker, node);
    if (
      !worklet ||
      variable?.getSourceFile() !== node.getSourceFile() ||
      isInside(variable, worklet)
    ) {
      return false;
    }
    const isDefinedLater =
      variable.pos >= worklet.end && getScope(variable) === getScope(worklet);
    return (
      isDefinedLater ||
      worklet.parameters.some(parameter => isInside(node, parameter))
    );
  });
}

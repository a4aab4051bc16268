/** The specified behavior of one user's files, in memory. A node's `parent` is null at the root. */
export class FileTreeModel {
  nodes = [];

  isActive(node) {
    return node === null || (node.state === 'active' && this.isActive(node.parent));
  }

  listActiveNodes() {
    return this.nodes.filter(node => this.isActive(node));
  }

  listDirectories() {
    return [null, ...this.listActiveNodes().filter(node => node.content === undefined)];
  }

  listTrashRoots() {
    return this.nodes.filter(node => node.state === 'trashed');
  }

  /** The files that occupy space: active or in Trash. */
  listStoredFiles() {
    return this.nodes.filter(node => node.content !== undefined && node.state !== 'purged');
  }

  getPath(node) {
    return node.parent ? `${this.getPath(node.parent)}/${node.name}` : node.name;
  }

  isInside(node, ancestor) {
    return node !== null && (node === ancestor || this.isInside(node.parent, ancestor));
  }

  addNode(id, parent, name, content) {
    const node = { id, content };
    this.attachNode(node, parent, name);
    this.nodes.push(node);
  }

  attachNode(node, parent, name) {
    const siblingNames = this.listActiveNodes()
      .filter(other => other !== node && other.parent === parent)
      .map(other => other.name.toLowerCase());
    let availableName = name;
    for (let copyNumber = 1; siblingNames.includes(availableName.toLowerCase()); copyNumber++) {
      availableName = name.replace(/(\.txt)?$/, ` (${copyNumber})$1`);
    }
    Object.assign(node, { parent, name: availableName, state: 'active' });
  }

  restoreNode(node) {
    this.attachNode(node, this.isActive(node.parent) ? node.parent : null, node.name);
  }

  /** A descendant that was deleted separately stays in Trash. */
  purgeNode(node) {
    node.state = 'purged';
    this.nodes
      .filter(child => child.parent === node && child.state === 'active')
      .forEach(child => this.purgeNode(child));
  }
}

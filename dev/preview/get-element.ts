export function getElement<Element>(id: string, elementClass: new () => Element): Element {
  const element = document.getElementById(id);
  if (!(element instanceof elementClass)) {
    throw new Error(`the page has no ${elementClass.name} with id ${id}`);
  }
  return element;
}

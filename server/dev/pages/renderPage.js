import { Eta } from 'eta';

const templates = new Eta({ views: import.meta.dirname, cache: true });

export const renderPage = (templateName, data) => templates.render(templateName, data);

// Metro compiles global.css. Under jest, class names have no styles.
export {};

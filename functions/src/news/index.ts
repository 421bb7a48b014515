export const newsSweeps = {};

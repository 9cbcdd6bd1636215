//! From a run's steps to one value for each hour between its first and last step. NaN is missing.

use crate::forecast::epoch_hour::{EpochHour, MAX_STEP_HOURS};

/// A step that has a value. `index` counts hours from the run's first step.
#[derive(Clone, Copy)]
struct Node {
    index: usize,
    value: f32,
}

/// Repeats each step's value until the next step.
pub fn hold_values(step_hours: &[EpochHour], step_values: &[f32]) -> Vec<f32> {
    let mut hourly_values = Vec::with_capacity(count_hours(step_hours));
    for (&next_hour, &value) in step_hours[1..].iter().zip(step_values) {
        hourly_values.resize((next_hour - step_hours[0]) as usize, value);
    }
    hourly_values.push(f32::NAN);
    hourly_values
}

/// Monotone cubic Hermite interpolation, which never overshoots the values of adjacent steps.
pub fn interpolate_values(step_hours: &[EpochHour], step_values: &[f32]) -> Vec<f32> {
    let mut nodes: Vec<Node> = step_hours
        .iter()
        .zip(step_values)
        .map(|(hour, &value)| Node {
            index: (hour - step_hours[0]) as usize,
            value,
        })
        .collect();
    nodes.retain(|node| !node.value.is_nan());
    let mut hourly_values = vec![f32::NAN; count_hours(step_hours)];
    for node in &nodes {
        hourly_values[node.index] = node.value;
    }
    for connected_nodes in
        nodes.chunk_by(|start, end| end.index - start.index <= MAX_STEP_HOURS as usize)
    {
        fill_between_nodes(connected_nodes, &mut hourly_values);
    }
    hourly_values
}

fn count_hours(step_hours: &[EpochHour]) -> usize {
    (step_hours[step_hours.len() - 1] - step_hours[0]) as usize + 1
}

fn fill_between_nodes(nodes: &[Node], hourly_values: &mut [f32]) {
    for (node_index, &[start, end]) in nodes.array_windows().enumerate() {
        if end.index == start.index + 1 {
            continue;
        }
        let (length, secant) = compute_secant(start, end);
        let start_slope = compute_node_slope(nodes, node_index).unwrap_or(secant);
        let end_slope = compute_node_slope(nodes, node_index + 1).unwrap_or(secant);
        let quadratic = (3.0 * secant - 2.0 * start_slope - end_slope) / length;
        let cubic = (start_slope + end_slope - 2.0 * secant) / (length * length);
        for (value, offset) in hourly_values[start.index + 1..end.index]
            .iter_mut()
            .zip((1_u8..).map(f32::from))
        {
            *value = start.value + offset * (start_slope + offset * (quadratic + offset * cubic));
        }
    }
}

/// Returns the length in hours and the slope.
fn compute_secant(start: Node, end: Node) -> (f32, f32) {
    let length = (end.index - start.index) as f32;
    (length, (end.value - start.value) / length)
}

/// The weighted harmonic mean of the adjacent secants, or `None` at either end of `nodes`.
fn compute_node_slope(nodes: &[Node], node_index: usize) -> Option<f32> {
    let &[previous, node, next] = nodes[node_index.checked_sub(1)?..].first_chunk()?;
    let (length_before, secant_before) = compute_secant(previous, node);
    let (length_after, secant_after) = compute_secant(node, next);
    if secant_before * secant_after <= 0.0 {
        return Some(0.0);
    }
    let weight_before = 2.0 * length_after + length_before;
    let weight_after = length_after + 2.0 * length_before;
    Some(
        (weight_before + weight_after)
            / (weight_before / secant_before + weight_after / secant_after),
    )
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn curve_is_flat_at_a_local_extreme() {
        let values = interpolate_values(&[0, 1, 5, 6], &[1.0, 0.0, 32.0, 0.0]);

        assert_eq!(values, [1.0, 0.0, 5.0, 16.0, 27.0, 32.0, 0.0]);
    }

    #[test]
    fn interpolates_across_one_missing_step() {
        assert_eq!(
            interpolate_values(&[0, 3, 6], &[0.0, f32::NAN, 6.0])[3],
            3.0
        );
    }

    #[test]
    fn leaves_a_gap_over_six_hours_missing() {
        assert!(
            interpolate_values(&[0, 7], &[1.0, 2.0])[1..7]
                .iter()
                .all(|value| value.is_nan())
        );
    }

    #[test]
    fn holds_a_value_until_the_next_step() {
        assert_eq!(
            hold_values(&[0, 1, 4], &[1.0, 2.0, f32::NAN])[..4],
            [1.0, 2.0, 2.0, 2.0]
        );
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn stays_between_the_values_of_adjacent_steps(steps in prop::collection::vec((1..=6_i64, -50.0..50.0_f32), 2..20)) {
            let hours: Vec<i64> = steps.iter().scan(0, |hour, step| { *hour += step.0; Some(*hour) }).collect();
            let values: Vec<f32> = steps.iter().map(|step| step.1).collect();

            let hourly_values = interpolate_values(&hours, &values);

            for ([start, end], [first, second]) in hours.array_windows().zip(values.array_windows()) {
                let bounds = first.min(*second) - 1e-3..=first.max(*second) + 1e-3;
                prop_assert!((*start..=*end).all(|hour| bounds.contains(&hourly_values[(hour - hours[0]) as usize])));
            }
        }
    }
}
